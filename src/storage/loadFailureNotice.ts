import { t } from "i18next";
import type { Dialogs } from "@/services/services";
import type { LoadFailureHandler, RecordSubject } from "./recordStorage";

/** Tells the user of unreadable records, once per subject. */
export function createLoadFailureNotifier(dialogs: Dialogs): LoadFailureHandler {
  const reportedSubjects = new Set<RecordSubject>();
  return (subject, failure) => {
    if (reportedSubjects.has(subject)) return;
    reportedSubjects.add(subject);
    dialogs.showNotice({
      title: t(`common.unreadableRecord.title.${subject}`),
      message: t(`common.unreadableRecord.message.${failure}`),
    });
  };
}
