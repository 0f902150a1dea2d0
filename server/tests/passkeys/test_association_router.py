def test_apple_association_names_the_team_and_the_app(client):
    response = client.get("/.well-known/apple-app-site-association")

    assert response.json() == {"webcredentials": {"apps": ["DEVELOPER0.com.plainlab"]}}


def test_android_association_lets_the_signed_app_use_credentials(client, settings):
    [statement] = client.get("/.well-known/assetlinks.json").json()

    assert "delegate_permission/common.get_login_creds" in statement["relation"]
    assert statement["target"] == {
        "namespace": "android_app",
        "package_name": "com.plainlab",
        "sha256_cert_fingerprints": settings.android_certificate_fingerprints,
    }
