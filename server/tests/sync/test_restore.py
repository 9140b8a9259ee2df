import subprocess

from fastapi.testclient import TestClient

from dev.temporary_database import create_temporary_database
from roadcase.database import open_session
from roadcase.main import create_app
from roadcase.sync.reset import reset_sync
from tests.factories import CompanyFactory
from tests.sync.phone import Phone
from tests.sync.records import build_record, build_scan


def test_reset_changes_epoch_and_version(phone, company, session):
    previous_page = phone.pull_page()

    reset_sync(session, company.id)
    session.commit()

    page = phone.pull_page(previous_page["cursor"])
    assert page["syncEpoch"] != previous_page["syncEpoch"]
    assert page["cursor"] > previous_page["cursor"]


def test_phone_converges_after_restore_of_older_dump(settings, mailer):
    with create_temporary_database() as database_url:
        app = create_app(settings.model_copy(update={"database_url": database_url}), mailer)
        company = CompanyFactory(app.state.engine, settings)
        items = [company.add_item() for _ in range(3)]
        event = company.add_event(items)
        dumped, lost, queued = (
            build_record(scanEvents=[build_scan(item, "pick", event)]) for item in items
        )
        phone = Phone(TestClient(app), company, company.add_user())
        phone.push_operations(dumped)
        dump = subprocess.check_output(["pg_dump", "--format=custom", database_url])
        phone.push_operations(lost)
        previous_page = phone.pull_page()
        app.state.engine.dispose()

        subprocess.run(["pg_restore", "--clean", "--dbname", database_url], input=dump, check=True)
        with open_session(app.state.engine) as session, session.begin():
            reset_sync(session, company.id)
        results = phone.push_operations(dumped, queued)

        assert [result["status"] for result in results] == ["accepted", "accepted"]
        assert phone.pull_page(previous_page["cursor"])["syncEpoch"] != previous_page["syncEpoch"]
        stages = [phone.pull_line(event, item)["stage"] for item in items]
        assert stages == ["picked", "pending", "picked"]
        app.state.engine.dispose()
