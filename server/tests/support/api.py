from concurrent.futures import ThreadPoolExecutor
from json import dumps
from uuid import uuid4

from passlib.hash import argon2

from prelift.auth.tokens import issue_token
from prelift.models import CredentialRow, UserRow

PASSWORD = "correct horse"
NEW_PASSWORD = "battery staple"
# Minimal cost parameters keep each test's sign-ins quick.
MINIMAL_COST_HASHER = argon2.using(rounds=1, memory_cost=8, parallelism=1)
PASSWORD_HASH = MINIMAL_COST_HASHER.hash(PASSWORD)


class ApiUser:
    """A signed-in caller. `get`, `post`, `patch` and `delete` assert success and return JSON."""

    def __init__(self, client, token, user_id=None, email=None):
        self.client = client
        self.token = token
        self.headers = {"Authorization": f"Bearer {token}"}
        self.id = user_id
        self.email = email

    def request(self, method, path, body=None, **options):
        headers = dict(self.headers)
        if body is not None:
            # Unlike the client's encoder, json.dumps can send a lone surrogate.
            options["content"] = dumps(body)
            headers["Content-Type"] = "application/json"
        return self.client.request(method, path, headers=headers, **options)

    def get(self, path, **params):
        return parse_success(self.request("GET", path, params=params))

    def post(self, path, body=None):
        return parse_success(self.request("POST", path, body))

    def patch(self, path, body):
        return parse_success(self.request("PATCH", path, body))

    def delete(self, path):
        return parse_success(self.request("DELETE", path))

    def list_values(self, path, field="id", **params):
        return [item[field] for item in self.get(path, **params)["items"]]

    def list_ids_of_all_pages(self, path, **params):
        page = self.get(path, **params)
        ids = [item["id"] for item in page["items"]]
        if page["nextCursor"]:
            ids += self.list_ids_of_all_pages(path, **{**params, "cursor": page["nextCursor"]})
        return ids


def parse_success(response):
    assert response.is_success, response.text
    return response.json() if response.content else None


def parse_error(response):
    """Return (status, code, *fields)."""
    body = response.json()
    assert set(body) == {"code", "detail", "fields"}, response.text
    return (response.status_code, body["code"], *body["fields"])


def generate_email():
    return f"{uuid4().hex}@example.com"


def request_sign_in(client, email, password=PASSWORD):
    return client.post("/auth/sign-in", json={"email": email, "password": password})


def sign_in(client, email, password=PASSWORD):
    return ApiUser(client, parse_success(request_sign_in(client, email, password))["token"])


def request_reset(client, email, code):
    body = {"email": email, "code": code, "newPassword": NEW_PASSWORD}
    return client.post("/auth/reset-password", json=body)


def run_in_transaction(client, operation):
    """Await `operation(database)` on the server's event loop, which is quicker than requests."""

    async def run_operation():
        async with client.app.state.session_factory.begin() as database:
            return await operation(database)

    return client.portal.call(run_operation)


def create_user(client, display_name="Test User"):
    user = UserRow(display_name=display_name, language="en")
    email = generate_email()

    async def insert_user(database):
        for row in (user, CredentialRow(user_id=user.id, email=email, password_hash=PASSWORD_HASH)):
            database.add(row)
            await database.flush()
        return issue_token(database, user.id, client.app.state.settings.jwt_secret)

    return ApiUser(client, run_in_transaction(client, insert_user), str(user.id), email)


def run_concurrently(*functions):
    with ThreadPoolExecutor(len(functions)) as executor:
        futures = [executor.submit(function) for function in functions]
        return [future.result() for future in futures]
