import io

from openpyxl import Workbook


def post_preview(user, content, **form):
    data = content.encode() if isinstance(content, str) else content
    return user.post("/yards/import/preview", files={"file": ("yards", data)}, data=form)


def preview_rows(user, content, **form):
    response = post_preview(user, content, **form)
    assert response.status_code == 200, response.text
    return response.json()["rows"]


def preview_yards(user, content, **form):
    return [row["yard"] for row in preview_rows(user, content, **form)]


def import_file(user, content):
    return user.post("/yards/import", json={"yards": preview_yards(user, content)})


def create_workbook(**rows_by_sheet_name):
    workbook = Workbook()
    workbook.remove(workbook.active)
    for name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(name)
        for row in rows:
            sheet.append(row)
    return workbook


def encode_workbook(workbook):
    buffer = io.BytesIO()
    workbook.save(buffer)
    return buffer.getvalue()
