def test_admin_changes_the_name_that_the_app_shows(admin_portal, employee_client):
    admin_portal.post("/portal/settings", {"name": "Acme Group", "time_zone": "Asia/Tokyo"})

    profile = employee_client.get("/me").json
    assert (profile["serverName"], profile["timeZone"]) == ("Acme Group", "Asia/Tokyo")


def test_unknown_time_zone_is_explained(admin_portal):
    response = admin_portal.post("/portal/settings", {"name": "Acme", "time_zone": "Berlin"})

    assert "Choose a time zone from the list." in response.text
