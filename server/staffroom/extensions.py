from flask_limiter import Limiter
from flask_limiter.util import get_remote_address
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from staffroom.database import Model

# Services publish and serialize entities after their commit; expiring them would reload each one.
db = SQLAlchemy(metadata=Model.metadata, session_options={"expire_on_commit": False})
limiter = Limiter(get_remote_address)
mail = Mail()
migrate = Migrate()
socketio = SocketIO()
