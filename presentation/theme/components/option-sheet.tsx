import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { normalizeName } from "@/core/common/text";
import { tw } from "../lib/tw";
import { AppText } from "./app-text";
import type { Option } from "./field";
import { Icon } from "./icon";
import { ListGroup, ListRow } from "./list-row";
import { SearchField } from "./search-field";
import { Sheet } from "./sheet/sheet";

const SEARCH_THRESHOLD = 10;
const MAX_VISIBLE_OPTIONS = 40;

interface OptionListProps<Value> {
  options: readonly (Option<Value> & { description?: string })[];
  selectedValue?: Value;
  onSelect: (value: Value) => void;
}

function OptionList<Value>({ options, selectedValue, onSelect }: OptionListProps<Value>): ReactElement {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState("");
  const searchTerm = normalizeName(searchText);
  const matches = options.filter(({ label, description = "" }) =>
    normalizeName(`${label} ${description}`).includes(searchTerm),
  );
  const hiddenCount = matches.length - MAX_VISIBLE_OPTIONS;
  return (
    <>
      {options.length > SEARCH_THRESHOLD && (
        <SearchField label={t("actions.search")} value={searchText} onChange={setSearchText} />
      )}
      <ListGroup>
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map(({ value, label, description }) => (
          <ListRow
            key={String(value)}
            title={label}
            subtitle={description}
            trailing={value === selectedValue ? <Icon name="checkmark" /> : null}
            onPress={() => onSelect(value)}
          />
        ))}
      </ListGroup>
      {(matches.length === 0 || hiddenCount > 0) && (
        <AppText color="muted" style={tw`pb-4 text-center`}>
          {hiddenCount > 0 ? t("states.moreOptions", { count: hiddenCount }) : t("states.noMatches")}
        </AppText>
      )}
    </>
  );
}

interface OptionSheetProps<Value> extends OptionListProps<Value> {
  title: string;
  onClose: () => void;
}

/** Picks one option and closes. A long list gets a search field. */
export function OptionSheet<Value>({
  title,
  onClose,
  onSelect,
  ...list
}: OptionSheetProps<Value>): ReactElement {
  const selectOption = (value: Value): void => {
    onClose();
    onSelect(value);
  };
  return (
    <Sheet title={title} onClose={onClose}>
      <OptionList {...list} onSelect={selectOption} />
    </Sheet>
  );
}
