import type { ReactElement } from "react";
import { Button, Card, Text } from "@/components/ui";
import type { Choose } from "@/hooks/sheets/useImport";
import { useLocale } from "@/hooks/shell/useLocale";
import type { Guess } from "@/lib/sheets/guesses";
import { guessInWords } from "./import-words";
import { NameAnswer } from "./NameAnswer";

export function QuestionCard({ guess, choose }: { guess: Guess; choose: Choose }): ReactElement {
  const { key, title, options, takesName } = guessInWords(useLocale(), guess);
  return (
    <Card className="gap-2 border-brand">
      <Text role="heading" size="large" weight="semibold" aria-live="polite" testID="import-question">
        {title}
      </Text>
      {options.map(({ value, label }) => (
        <Button
          key={value}
          variant="tinted"
          label={label}
          onPress={() => choose(key, value)}
          testID="import-answer"
        />
      ))}
      {takesName && <NameAnswer onAnswer={(value) => choose(key, value)} />}
    </Card>
  );
}
