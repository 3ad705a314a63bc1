from sundue.models import metadata


def read_stored_rows(database):
    """Return the rows of each non-empty table. It walks the metadata, so it misses no table."""
    with database.begin() as session:
        rows_by_table = {
            table.name: session.execute(table.select().order_by(*table.primary_key)).all()
            for table in metadata.sorted_tables
        }
    return {table_name: rows for table_name, rows in rows_by_table.items() if rows}
