import pytest

from prelift.jobs.cleanup import delete_expired_rows


def test_cleanup_is_scheduled(client):
    assert delete_expired_rows in [job.func for job in client.app.state.scheduler.get_jobs()]


@pytest.mark.parametrize("table", ["tokens", "reset_codes", "rate_limits"])
def test_only_expired_rows_are_deleted(client, org, run_sql, table):
    for _ in range(2):
        org.issue_reset_code(org.add_driver())
    newest_expiry = f"(SELECT max(expires_at) FROM {table})"
    run_sql(f"UPDATE {table} SET expires_at = now() WHERE expires_at = {newest_expiry}")
    expected = run_sql(f"SELECT * FROM {table} WHERE expires_at > now()")

    client.portal.call(delete_expired_rows, client.app.state.session_factory)

    assert expected
    assert set(run_sql(f"SELECT * FROM {table}")) == set(expected)
