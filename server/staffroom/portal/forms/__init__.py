"""Forms declare labels and widgets. Their rules are those of the services' Pydantic inputs."""
