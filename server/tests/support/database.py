import asyncio

import asyncpg


def execute_sql(database_url, statement, *arguments):
    async def fetch_rows():
        connection = await asyncpg.connect(database_url)
        try:
            return await connection.fetch(statement, *arguments)
        finally:
            await connection.close()

    return asyncio.run(fetch_rows())
