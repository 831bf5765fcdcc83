from gevent import monkey

if __name__ == "__main__":
    # psycopg chooses its wait function on import, so the patch precedes every other import.
    monkey.patch_all()

    from dev.cli import cli

    cli()
