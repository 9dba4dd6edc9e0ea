"""The dictionary engine: rules that put the meanings of tokens into Chinese order."""
