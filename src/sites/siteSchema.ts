// The rules of a site, shared by the form, the store and the GPX import.
import { z } from "zod";
import { positionSchema } from "@core/geography";

export const MAX_SITE_COUNT = 200;
export const MAX_NAME_LENGTH = 60;
export const MAX_NOTES_LENGTH = 500;

/** The message of a name or notes issue is one of these codes. */
export const textErrorSchema = z.enum(["nameRequired", "nameTooLong", "nameTaken", "notesTooLong"]);
export type TextError = z.infer<typeof textErrorSchema>;

const TEXT_ERRORS = textErrorSchema.enum;

/** Control characters, unpaired surrogates and U+FFFD to U+FFFF do not survive a GPX round trip. */
const UNSUPPORTED_CHARACTERS = /(?![\t\n])[\p{Cc}\p{Cs}\uFFFD-\uFFFF]/gu;
const INVISIBLE_CHARACTERS = /\p{Cf}/gu;

function normalizeNotes(text: string): string {
  return text.replace(/\r\n?/g, "\n").replace(UNSUPPORTED_CHARACTERS, "").trim();
}

function normalizeName(text: string): string {
  return normalizeNotes(text).replace(/[\t\n]\s*/g, " ");
}

/** Two names are the same when their keys are equal. */
export function getNameKey(name: string): string {
  const visibleName = name.replace(INVISIBLE_CHARACTERS, "").normalize("NFKC");
  // JavaScript has no case folding. Converting both ways also equates "ß" with "ss" and "ς" with "σ".
  return visibleName.toLowerCase().toUpperCase().replace(/\s+/g, " ").trim();
}

export function collectNameKeys(sites: readonly { name: string }[]): Set<string> {
  return new Set(sites.map((site) => getNameKey(site.name)));
}

const siteDraftSchema = positionSchema.extend({
  name: z
    .string()
    .overwrite(normalizeName)
    .max(MAX_NAME_LENGTH, TEXT_ERRORS.nameTooLong)
    .refine((name) => getNameKey(name) !== "", TEXT_ERRORS.nameRequired),
  notes: z.string().overwrite(normalizeNotes).max(MAX_NOTES_LENGTH, TEXT_ERRORS.notesTooLong),
});

/** The fields of a site that the user supplies. */
export type SiteDraft = z.infer<typeof siteDraftSchema>;

/** Also requires a name whose key is not in `takenNameKeys` at the time of parsing. */
export function createUniqueDraftSchema(takenNameKeys: ReadonlySet<string>) {
  const isAvailable = (name: string) => !takenNameKeys.has(getNameKey(name));
  return siteDraftSchema.extend({
    name: siteDraftSchema.shape.name.refine(isAvailable, TEXT_ERRORS.nameTaken),
  });
}

export const siteSchema = siteDraftSchema.extend({
  id: z.uuid(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
});
export type Site = z.infer<typeof siteSchema>;
