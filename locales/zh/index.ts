import audio from "./audio.json";
import auth from "./auth.json";
import books from "./books.json";
import common from "./common.json";
import daily from "./daily.json";
import entry from "./entry.json";
import favourites from "./favourites.json";
import feedback from "./feedback.json";
import packs from "./packs.json";
import recognition from "./recognition.json";
import reminders from "./reminders.json";
import search from "./search.json";
import settings from "./settings.json";
import shell from "./shell.json";
import study from "./study.json";
import sync from "./sync.json";
import translation from "./translation.json";
import welcome from "./welcome.json";

export const zh = {
  audio,
  auth,
  books,
  common,
  daily,
  entry,
  favourites,
  feedback,
  packs,
  recognition,
  reminders,
  search,
  settings,
  shell,
  study,
  sync,
  translation,
  welcome,
};
