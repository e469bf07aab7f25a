import asyncio

from sqlmodel import SQLModel

from prelift.core.engine import create_database_engine
from tests.support.database import create_temporary_database, execute_sql, migrate_database

# PostgreSQL's own description. Alembic's comparison ignores index predicates and primary keys.
DESCRIBE_SCHEMA = """
    SELECT concat_ws(' ', table_name, column_name, udt_name, character_maximum_length,
                     is_nullable, column_default)
    FROM information_schema.columns WHERE table_schema = $1
    UNION SELECT indexdef FROM pg_indexes WHERE schemaname = $1
    UNION SELECT conname || ' ' || pg_get_constraintdef(oid)
    FROM pg_constraint WHERE connamespace::regnamespace::text = $1
"""

INSERT_MEMBER = """
    WITH organisation AS (
        INSERT INTO organisations (id, name, invite_code, languages, time_zone, created_at)
        VALUES (gen_random_uuid(), 'Depot', 'ACDE3467', '{en}', 'UTC', now()) RETURNING id
    ), person AS (
        INSERT INTO users (id, display_name, language, created_at)
        VALUES (gen_random_uuid(), 'Dan Driver', 'en', now()) RETURNING id
    )
    INSERT INTO members (user_id, org_id, role, active, demoted, defect_mail_preference)
    SELECT person.id, organisation.id, 'driver', false, true, 'all' FROM person, organisation
"""
SELECT_MEMBERS = """
    SELECT * FROM members
    JOIN users ON users.id = user_id JOIN organisations ON organisations.id = org_id
"""


def describe_schema(run_sql, schema):
    lines = [row[0].replace(f"{schema}.", "") for row in run_sql(DESCRIBE_SCHEMA, schema)]
    return {line for line in lines if "alembic_version" not in line}


async def create_model_tables(database_url, schema):
    engine = create_database_engine(database_url).execution_options(
        schema_translate_map={None: schema}
    )
    async with engine.begin() as connection:
        await connection.run_sync(SQLModel.metadata.create_all)
    await engine.dispose()


def test_migrations_produce_exactly_the_models_schema(database_url, run_sql):
    run_sql("CREATE SCHEMA from_models")
    asyncio.run(create_model_tables(database_url, "from_models"))

    expected = describe_schema(run_sql, "from_models")
    assert "pk_trucks PRIMARY KEY (id)" in expected
    assert describe_schema(run_sql, "public") == expected


def test_upgrade_from_the_first_release_keeps_the_members():
    with create_temporary_database() as url:
        migrate_database(url, "0001")
        execute_sql(url, INSERT_MEMBER)
        [expected] = execute_sql(url, SELECT_MEMBERS)
        migrate_database(url)
        assert execute_sql(url, SELECT_MEMBERS) == [expected]
