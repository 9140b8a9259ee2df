import json

from tests.sync.records import build_record, get_id


class Phone:
    """One user's calls to the sync routes."""

    def __init__(self, client, company, user):
        self.client = client
        self.user = user
        self.headers = company.build_headers(user)
        self.token = self.headers["Authorization"].removeprefix("Bearer ")

    def post_operations(self, *operations, **fields):
        body = {"userId": str(self.user.id), "deviceId": "device-1", "operations": operations}
        # json.dumps escapes a lone surrogate, as the app does. httpx refuses to encode one.
        headers = self.headers | {"Content-Type": "application/json"}
        return self.client.post("/sync/push", content=json.dumps(body | fields), headers=headers)

    def push_operations(self, *operations):
        return self.post_operations(*operations).raise_for_status().json()["results"]

    def push_records(self, **records):
        """Push one operation and require that every record is accepted."""
        results = self.push_operations(build_record(**records))
        assert {result["reason"] for result in results} == {None}

    def push_rejected_records(self, **records):
        """Push one operation, require that every record is rejected, and return the reason."""
        results = self.push_operations(build_record(**records))
        assert {result["status"] for result in results} == {"rejected"}
        return results[0]["reason"]

    def pull_page(self, since=0, **parameters):
        parameters["since"] = since
        response = self.client.get("/sync/pull", params=parameters, headers=self.headers)
        return response.raise_for_status().json()

    def pull_pages(self):
        pages = [self.pull_page()]
        while pages[-1]["hasMore"]:
            pages.append(self.pull_page(pages[-1]["cursor"], isFullSync=True))
        return pages

    def pull_record(self, list_name, row):
        return {record["id"]: record for record in self.pull_page()[list_name]}[get_id(row)]

    def pull_line(self, event, item):
        return self.pull_record("lines", f"{get_id(event)}:{get_id(item)}")

    def pull_status(self, item):
        return self.pull_record("items", item)["status"]
