from wtforms import BooleanField, SearchField, SelectField, StringField

from staffroom.accounts.schemas import ColleagueQuery
from staffroom.messaging.channels.schemas import ChannelDirectoryQuery, ChannelInput, MembersInput
from staffroom.portal.forms.base import FilterForm, PortalForm
from staffroom.portal.forms.fields import UsersField, build_choices


class ChannelFilterForm(FilterForm[ChannelDirectoryQuery]):
    input_model = ChannelDirectoryQuery

    query = SearchField("Search channels")
    is_archived = SelectField("Status", choices=build_choices({"true": "Archived"}, "Active"))


class ChannelForm(PortalForm[ChannelInput]):
    input_model = ChannelInput

    title = StringField("Name")
    description = StringField("Description", description="Optional. Says what belongs here.")
    is_default = BooleanField("Default", description="Everyone joins, now and when they are added.")
    is_announcement = BooleanField(
        "Announcement", description="Only HR and administrators post. Members reply in threads."
    )
    is_private = BooleanField("Private", description="Only members can find it in the app.")


class MemberFilterForm(FilterForm[ColleagueQuery]):
    input_model = ColleagueQuery

    query = SearchField("Search members")


class MembersForm(PortalForm[MembersInput]):
    input_model = MembersInput

    member_ids = UsersField("People")
