import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { IconHeading } from "@/ui/IconHeading";
import type { IconName } from "@/ui/iconSymbols";

interface OfferStatusProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction(): void;
}

/** Replaces the plans when there is nothing to buy. */
export function OfferStatus({ icon, title, message, actionLabel, onAction }: OfferStatusProps) {
  return (
    <>
      <Card>
        <IconHeading icon={icon} title={title} subtitle={message} />
      </Card>
      <Button label={actionLabel} onPress={onAction} />
    </>
  );
}
