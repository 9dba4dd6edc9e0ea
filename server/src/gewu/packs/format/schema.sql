-- docs/packs.md describes these tables. A change to them needs a new PACK_FORMAT_VERSION.

-- Larger pages than the default waste less space on long rows.
PRAGMA page_size = 8192;

CREATE TABLE metadata (json TEXT NOT NULL);

CREATE TABLE entries (
    rank INTEGER PRIMARY KEY,
    headword TEXT NOT NULL,
    lemma TEXT,
    ipa_uk TEXT,
    ipa_us TEXT,
    inflections TEXT,
    exam_tags TEXT,
    senses TEXT NOT NULL
);

CREATE TABLE search_keys (
    search_key TEXT,
    rank INTEGER,
    kind INTEGER NOT NULL,
    PRIMARY KEY (search_key, rank)
) WITHOUT ROWID;

CREATE TABLE spelling_blocks (
    non_letter_count INTEGER,
    length INTEGER,
    kind INTEGER,
    spellings TEXT NOT NULL,
    ranks BLOB NOT NULL,
    signatures BLOB NOT NULL,
    PRIMARY KEY (non_letter_count, length, kind)
);

CREATE TABLE phonetic_keys (
    phonetic_key TEXT PRIMARY KEY,
    ranks BLOB NOT NULL
) WITHOUT ROWID;

CREATE TABLE gloss_characters (
    character TEXT,
    term_length INTEGER,
    ranks BLOB NOT NULL,
    PRIMARY KEY (character, term_length)
) WITHOUT ROWID;

CREATE TABLE traditional_characters (
    traditional TEXT PRIMARY KEY,
    simplified TEXT NOT NULL
) WITHOUT ROWID;
