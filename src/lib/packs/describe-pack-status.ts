import type { TFunction } from "i18next";

import { formatSize } from "./format-size";
import { getSavedFraction, type PackSummary } from "./pack-summary";

/** Returns null when there is no download or update to report. */
export function describePackStatus(
  summary: PackSummary,
  isOnline: boolean,
  t: TFunction,
): string | null {
  const { status, failure = "interrupted", savedBytes, requestedBytes } = summary;
  const percent = Math.floor(getSavedFraction(summary) * 100);
  switch (status) {
    case "downloading":
      return t("packs.status.downloading", {
        saved: formatSize(savedBytes),
        total: formatSize(requestedBytes),
      });
    case "paused":
      return t("packs.status.paused", { percent });
    case "outdated":
      return t("packs.status.outdated", { size: formatSize(summary.nextDownloadBytes) });
    case "failed": {
      const cause = failure === "interrupted" && !isOnline ? "offline" : failure;
      return t(`packs.failure.${cause}`, {
        percent,
        size: formatSize(requestedBytes - savedBytes),
      });
    }
    default:
      return null;
  }
}

/** Returns the label of the button that updates, resumes or retries a download. */
export function describePackAction({ status, failure }: PackSummary, t: TFunction): string {
  if (status === "outdated") return t("packs.action.update");
  const isResumable = failure !== "corrupt" && failure !== "unsupportedFormat";
  return t(isResumable ? "packs.action.resume" : "common.retry");
}
