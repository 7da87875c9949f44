import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { Button } from './button';
import { Column } from './layout';
import { Text } from './text';

export const SECTION_GAP = 20;

export function Section({ title, help, children }: { title: string; help?: string; children: ReactNode }) {
  return (
    <Column gap={6}>
      <Text role="heading" aria-level={2} variant="heading">
        {title}
      </Text>
      {children}
      {!!help && (
        <Text variant="caption" tone="secondary">
          {help}
        </Text>
      )}
    </Column>
  );
}

interface FoldProps {
  label: string;
  /** Opens it: for when something inside is set or wrong. */
  hasContent?: boolean;
  children: ReactNode;
}

/** Sections that most people don't need, folded away. */
export function Fold({ label, hasContent = false, children }: FoldProps) {
  const [isOpen, setOpen] = useState(hasContent);
  const [hadContent, setHadContent] = useState(hasContent);
  if (hasContent !== hadContent) {
    setHadContent(hasContent);
    if (hasContent) setOpen(true);
  }
  return (
    <Column gap={SECTION_GAP}>
      <Button
        kind="quiet"
        label={label}
        icon={isOpen ? ChevronUp : ChevronDown}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && children}
    </Column>
  );
}
