from flask import request
from pydantic import BaseModel
from wtforms import FileField

from staffroom.errors import ImportFileError
from staffroom.import_files import read_import_file
from staffroom.portal.forms.base import PortalForm


class ImportFileForm(PortalForm[BaseModel]):
    file: FileField

    def read_file(self) -> bytes:
        upload = request.files.get(self.file.name)
        if not upload:
            raise ImportFileError("Choose a file.")
        return read_import_file(upload.stream)


class UserFileForm(ImportFileForm):
    file = FileField(
        "Spreadsheet",
        description="A CSV or Excel (.xlsx) file with up to 10,000 people and 10 MB.",
        render_kw={"accept": ".csv,.tsv,.txt,.xlsx"},
    )


class CalendarFileForm(ImportFileForm):
    file = FileField(
        "Calendar file",
        description="An .ics file from Outlook, Google Calendar or a government’s website.",
        render_kw={"accept": ".ics"},
    )
