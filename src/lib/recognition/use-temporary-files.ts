import { useEffect, useState } from "react";

import { runInBackground } from "@/src/lib/log/log";
import { useServices } from "@/src/lib/platform/services";

/** Returns a function that registers the file at `uri` for deletion when the component unmounts. */
export function useTemporaryFiles(): (uri: string) => void {
  const { deleteTemporaryFile } = useServices();
  const [uris] = useState(() => new Set<string>());
  useEffect(() => {
    return () => uris.forEach((uri) => runInBackground("delete file", deleteTemporaryFile(uri)));
  }, [uris, deleteTemporaryFile]);
  return (uri) => uris.add(uri);
}
