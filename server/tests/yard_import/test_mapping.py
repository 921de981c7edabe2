import json

import pytest

from tests.yard_import.support import post_preview, preview_rows, preview_yards

UNKNOWN_TITLES = "Who,Where\nRuiz,8 Alder Road\n"


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(
            "Display Name,Billing Street 1,Billing City,Billing Zip code,"
            "Service Street 1,Service City,Service State,Service Zip code\n"
            "Ana Ruiz,PO Box 3,Hartford,06101,8 Alder Road,Avon,CT,06001",
            id="billing and service groups",
        ),
        pytest.param(
            "contact_first_name,contact_last_name,business_name,email_address,address_line1,city,state,zip\n"
            "Ana,Ruiz,,ana@example.com,8 Alder Road,Avon,CT,06001",
            id="first and last name",
        ),
        pytest.param(
            "Customer,Bill to 1,Bill to 2,Ship to 1,Ship to 2,Ship to 3\n"
            'Ana Ruiz,Ana Ruiz,PO Box 3,Ana Ruiz,8 Alder Road,"Avon, CT 06001"',
            id="numbered label lines",
        ),
        pytest.param(
            'Customer full name,Billing address,Shipping address\nAna Ruiz,"8 Alder Road\nAvon, CT 06001",',
            id="empty shipping column",
        ),
        pytest.param(
            "Given Name,Family Name,Address 1 - Type,Address 1 - Formatted,Address 1 - Street,"
            "Address 1 - City,Address 1 - Region,Address 1 - Postal Code\n"
            'Ana,Ruiz,Home,"8 Alder Road\nAvon",8 Alder Road,Avon,CT,06001',
            id="address book",
        ),
        pytest.param(
            "Client,Street Name,House Number,Town,ST,Postal Code\nAna Ruiz,Alder Road,8,Avon,CT,6001",
            id="separate house number",
        ),
        pytest.param(
            'Client,Address,City,Zip\nAna Ruiz,"8 Alder Road, Avon, CT 6001",Avon,06001',
            id="whole address beside its parts",
        ),
        pytest.param(
            'Customer #,Customer,Street,Address\n1042,Ana Ruiz,8 Alder Road,"8 Alder Road, Avon, CT 06001"',
            id="customer number, and the street twice",
        ),
        pytest.param(
            "Client (required),E-mail address,Address (billing),Address (service),City,State,Zip\n"
            "Ana Ruiz,ana@example.com,9 Oak St,8 Alder Road,Avon,CT,06001",
            id="hints in parentheses",
        ),
        pytest.param(
            "Client,Email Address,Lawn Address,City,State,Zip\n"
            "Ana Ruiz,ana@example.com,8 Alder Road,Avon,CT,06001",
            id="address with an unknown qualifier",
        ),
        pytest.param(
            "First Name,Last Name,Business Street,Business City,Home Street,Home City,Home State,"
            "Home Postal Code\nAna,Ruiz,9 Oak St,Hartford,8 Alder Road,Avon,CT,06001",
            id="home and business groups",
        ),
    ],
)
def test_export_layout_is_recognized(admin, content):
    [yard] = preview_yards(admin, content)

    assert (yard["name"], yard["clientName"]) == ("Ana Ruiz", "Ana Ruiz")
    assert yard["address"] == "8 Alder Road, Avon, CT 06001"


def test_name_is_the_property_else_the_client_else_the_street(admin):
    content = 'Property name,Client,Address\nMill,Ruiz,1 Elm St\n,Ruiz,2 Elm St\n,,"3 Elm St, Avon"'

    assert [yard["name"] for yard in preview_yards(admin, content)] == ["Mill", "Ruiz", "3 Elm St"]


def test_name_beside_a_property_name_is_the_client(admin):
    [yard] = preview_yards(admin, "Name,Property name,Address\nRuiz,Mill,1 Elm St")

    assert (yard["name"], yard["clientName"]) == ("Mill", "Ruiz")


def test_billing_city_is_not_added_to_a_service_street(admin):
    [yard] = preview_yards(admin, "Service address,Billing address,Billing city\n1 Elm St,9 Oak St,Avon")

    assert yard["address"] == "1 Elm St"


def test_preview_returns_the_columns_and_the_mapping_used(admin):
    preview = post_preview(admin, "Phone,Address\n555-0100,1 Elm St").json()

    assert preview["mapping"] == {"address": [1]}
    assert preview["columns"] == [
        {"title": "Phone", "sample": "555-0100"},
        {"title": "Address", "sample": "1 Elm St"},
    ]


def test_unrecognized_titles_make_rows_invalid_with_the_cause(admin):
    [row] = preview_rows(admin, UNKNOWN_TITLES)

    assert (row["status"], row["message"]) == ("invalid", "No column is mapped to the address.")


def test_given_mapping_replaces_the_proposed_one(admin):
    [yard] = preview_yards(admin, UNKNOWN_TITLES, mapping=json.dumps({"name": [0], "address": [1]}))

    assert (yard["name"], yard["address"]) == ("Ruiz", "8 Alder Road")


def test_file_without_a_header_keeps_its_first_row(admin):
    yards = preview_yards(admin, "Ruiz,1 Elm St\nLee,2 Elm St", mapping=json.dumps({"address": [1]}))

    assert [yard["address"] for yard in yards] == ["1 Elm St", "2 Elm St"]


@pytest.mark.parametrize("mapping", ["{", '{"phone": [0]}', '{"address": [2]}', '{"address": [-1]}'])
def test_invalid_mapping_is_refused(admin, mapping):
    response = post_preview(admin, UNKNOWN_TITLES, mapping=mapping)

    assert (response.status_code, list(response.json()["fields"])) == (422, ["mapping"])
