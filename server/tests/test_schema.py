from alembic import command

from dev.temporary_database import build_alembic_config, create_temporary_database


def test_migrations_match_models(database_url):
    command.check(build_alembic_config(database_url))


def test_migrations_apply_again_after_full_downgrade():
    with create_temporary_database() as database_url:
        config = build_alembic_config(database_url)

        command.downgrade(config, "base")
        command.upgrade(config, "head")

        command.check(config)
