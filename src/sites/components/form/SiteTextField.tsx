import { useController, useFormContext } from "react-hook-form";
import { useTranslation } from "react-i18next";
import type { SiteFormValues } from "@/sites/form/siteFormSchema";
import { textErrorSchema } from "@/sites/siteSchema";
import { SITE_LIMITS } from "@/sites/siteText";
import { TextField, type TextFieldProps } from "@/ui/TextField";

interface SiteTextFieldProps extends Omit<TextFieldProps, "label"> {
  name: "name" | "notes";
}

export function SiteTextField({ name, ...inputProps }: SiteTextFieldProps) {
  const { t } = useTranslation();
  const { control } = useFormContext<SiteFormValues>();
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const errorCode = textErrorSchema.safeParse(fieldState.error?.message).data;
  return (
    <TextField
      ref={ref}
      label={t(`sites.form.labels.${name}`)}
      placeholder={t(`sites.form.placeholders.${name}`)}
      errorMessage={errorCode && t(`sites.form.textErrors.${errorCode}`, SITE_LIMITS)}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      {...inputProps}
    />
  );
}
