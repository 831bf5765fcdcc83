import factory

from staffroom.accounts.models import User
from staffroom.accounts.schemas import UserInput
from staffroom.accounts.service import create_user


class UserFactory(factory.Factory):
    """Creates a user through the service, from the fields of `UserInput`."""

    class Meta:
        model = User

    email = factory.Sequence(lambda index: f"user{index}@acme.example")
    display_name = factory.Sequence(lambda index: f"User {index:05d}")

    @classmethod
    def _create(cls, model_class, **fields):
        return create_user(UserInput(**fields), actor=None)
