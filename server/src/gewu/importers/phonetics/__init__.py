"""UK and US transcriptions in the notation of learner's dictionaries."""
