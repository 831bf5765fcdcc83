import re
from io import BytesIO

from argon2 import PasswordHasher, profiles
from flask import current_app
from markupsafe import Markup

from staffroom.extensions import db

PASSWORD = "correct horse battery"
CHEAP_HASHER = PasswordHasher.from_parameters(profiles.CHEAPEST)


def store_password(user):
    user.password_hash = CHEAP_HASHER.hash(PASSWORD)
    db.session.commit()


def read_text(html):
    return Markup(html).striptags()


def find_password_path(text):
    return re.search(r"/portal/set-password/[\w.-]+", text)[0]


class PortalClient:
    """A browser that sends the CSRF token with its forms, and is signed in as `user` if given."""

    def __init__(self, user=None):
        self.client = current_app.test_client()
        if user:
            store_password(user)
            self.sign_in(user.email, PASSWORD)

    def get(self, path, **options):
        return self.client.get(path, **options)

    def post(self, path, data=None, **options):
        page = self.get("/portal/sign-in").text
        csrf_token = re.search(r'name="csrf_token" value="([^"]+)"', page)[1]
        return self.client.post(path, data={"csrf_token": csrf_token, **(data or {})}, **options)

    def upload(self, path, content):
        return self.post(path, {"file": (BytesIO(content), "upload")}, follow_redirects=True)

    def sign_in(self, email, password):
        return self.post("/portal/sign-in", {"email": email, "password": password})

    def is_signed_in(self):
        return self.get("/portal/security/devices").status_code == 200
