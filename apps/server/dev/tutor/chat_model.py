from dev.settings import DevSettings
from dev.tutor.scripted_tutor import ScriptedTutor
from sundue.database import Database
from sundue.integrations.chat_model import ChatModel, OpenAiChatModel


def create_dev_chat_model(settings: DevSettings, database: Database) -> ChatModel:
    url, name = settings.chat_model_url, settings.chat_model_name
    api_key = settings.chat_model_api_key
    if url and name and api_key:
        return OpenAiChatModel(base_url=url, model_name=name, api_key=api_key)
    if url or name or api_key:
        raise ValueError("set all of CHAT_MODEL_URL, CHAT_MODEL_NAME and CHAT_MODEL_API_KEY")
    return ScriptedTutor(database)
