import { useLocalSearchParams } from "expo-router";
import type { ReactElement } from "react";

import { BookScreen } from "@/src/lib/study/book-screen";

export default function BookRoute(): ReactElement {
  const { bookId = "" } = useLocalSearchParams<{ bookId?: string }>();
  return <BookScreen bookId={bookId} />;
}
