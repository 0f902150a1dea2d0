"""The files by which iOS and Android learn that the app may use this domain's passkeys."""

from fastapi import APIRouter

from plainlab.dependencies import AppResources

router = APIRouter(prefix="/.well-known", tags=["passkeys"])

ANDROID_RELATIONS = ["delegate_permission/common.handle_all_urls", "delegate_permission/common.get_login_creds"]


@router.get("/apple-app-site-association")
async def get_apple_association(resources: AppResources) -> dict[str, object]:
    settings = resources.settings
    return {"webcredentials": {"apps": [f"{settings.apple_team_id}.{settings.app_id}"]}}


@router.get("/assetlinks.json")
async def get_android_association(resources: AppResources) -> list[dict[str, object]]:
    target = {
        "namespace": "android_app",
        "package_name": resources.settings.app_id,
        "sha256_cert_fingerprints": resources.settings.android_certificate_fingerprints,
    }
    return [{"relation": ANDROID_RELATIONS, "target": target}]
