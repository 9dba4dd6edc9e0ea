"""The neural engine: the Argos en_zh model on CTranslate2."""
