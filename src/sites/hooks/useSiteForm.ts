import { zodResolver } from "@hookform/resolvers/zod";
import { router } from "expo-router";
import { useEffect, useMemo, useState } from "react";
import { useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useStores } from "@/services/storesContext";
import { createSiteFormSchema, formatPositionFields } from "@/sites/form/siteFormSchema";
import { collectNameKeys, type Site } from "@/sites/siteSchema";
import { playHapticTick } from "@/ui/haptics";
import type { Position } from "@core/geography";
import { useDiscardPrompt } from "./useDiscardPrompt";

/** Edits `site`, or adds a site when it is undefined. Goes back after a successful save. */
export function useSiteForm(site: Site | undefined, initialPosition: Position | undefined) {
  const { t } = useTranslation();
  const { sites, services } = useStores();
  const [isSaved, setIsSaved] = useState(false);
  const siteId = site?.id;
  const takenNameKeys = useMemo(
    () => collectNameKeys(sites.state.sites.filter(({ id }) => id !== siteId)),
    [sites, siteId],
  );
  const form = useForm({
    mode: "all",
    resolver: zodResolver(createSiteFormSchema(takenNameKeys, initialPosition)),
    defaultValues: {
      name: site?.name ?? "",
      notes: site?.notes ?? "",
      ...formatPositionFields(initialPosition),
    },
  });

  useDiscardPrompt(form.formState.isDirty && !isSaved);

  // The discard prompt must be disabled by a render before the screen can close.
  useEffect(() => {
    if (isSaved) router.back();
  }, [isSaved]);

  const saveSite = form.handleSubmit(async (draft) => {
    try {
      await (siteId ? sites.updateSite(siteId, draft) : sites.addSites([draft]));
      playHapticTick();
      setIsSaved(true);
    } catch {
      const title = t("sites.form.saveFailedTitle");
      services.dialogs.showNotice({ title, message: t("sites.writeFailed") });
    }
  });

  return { form, saveSite, isSaving: form.formState.isSubmitting || isSaved };
}
