import { SearchInput } from '@/components/ui/search-input';
import { useViewerTag } from '@/features/captions/hooks/use-viewer';

interface Props {
  label: string;
  hint?: string;
  value: string;
  onChange: (typed: string) => void;
}

/** Fills the row that it stands in. */
export function SearchField({ label, hint = label, value, onChange }: Props) {
  return (
    <SearchInput
      autoFocus
      label={label}
      placeholder={hint}
      lang={useViewerTag()}
      value={value}
      onChangeText={onChange}
      style={{ flex: 1, minWidth: 0 }}
    />
  );
}
