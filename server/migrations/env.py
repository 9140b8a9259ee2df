from alembic import context

from roadcase.database import create_database_engine
from roadcase.models import CompanyRow
from roadcase.settings import DatabaseSettings

database_url = context.config.attributes.get("database_url") or DatabaseSettings().database_url
engine = create_database_engine(database_url)
try:
    with engine.connect() as connection:
        context.configure(connection=connection, target_metadata=CompanyRow.metadata)
        with context.begin_transaction():
            context.run_migrations()
finally:
    engine.dispose()
