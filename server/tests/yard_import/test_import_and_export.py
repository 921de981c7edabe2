from concurrent.futures import ThreadPoolExecutor

from tests.yard_import.support import import_file, post_preview, preview_yards

FILE = (
    "Yard name,Address,Client,Notes,Gate code,Lat,Lng,Radius,Archived\n"
    '=Mill,"1 Elm St, Avon, CT 06001",Muñoz,"-dog\n""Rex""",908172,41.8012,-72.8301,300,no\n'
    'Pond,"2 Elm St, Avon, CT 06001",,,,,,,yes\n'
)


def list_yard_names(user):
    return sorted(yard["name"] for yard in user.get("/yards").json()["items"])


def test_preview_stores_nothing(admin):
    post_preview(admin, FILE)

    assert list_yard_names(admin) == []


def test_import_saves_the_previewed_values(admin):
    expected = preview_yards(admin, FILE)[0]

    admin.post("/yards/import", json={"yards": [expected]})

    [stored] = admin.get("/yards").json()["items"]
    assert {key: stored[key] for key in expected} == expected


def test_repeated_import_adds_nothing(admin):
    import_file(admin, FILE)

    assert import_file(admin, FILE).json() == {"createdCount": 0, "duplicateCount": 2}


def test_concurrent_imports_create_each_yard_once(admin):
    body = {"yards": preview_yards(admin, FILE)}

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: admin.post("/yards/import", json=body), range(4)))

    assert list_yard_names(admin) == ["=Mill", "Pond"]


def test_one_invalid_yard_saves_none(admin):
    valid, other = preview_yards(admin, FILE)

    response = admin.post("/yards/import", json={"yards": [valid, other | {"name": ""}]})

    assert (response.status_code, list_yard_names(admin)) == (422, [])


def test_export_imports_again_with_the_same_values(admin, foreign_admin):
    import_file(admin, FILE)

    exported = preview_yards(foreign_admin, admin.get("/yards/export").content)

    assert exported == [yard | {"gateCode": None} for yard in preview_yards(admin, FILE)]


def test_export_has_no_gate_codes(admin):
    import_file(admin, FILE)

    assert "908172" not in admin.get("/yards/export").text


def test_export_escapes_formulas(admin):
    import_file(admin, FILE)

    assert admin.get("/yards/export").text.splitlines()[1].startswith("'=Mill,")


def test_export_has_no_yards_of_another_organization(admin, foreign_admin):
    import_file(foreign_admin, FILE)

    assert len(admin.get("/yards/export").text.splitlines()) == 1
