import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { ROLES, type Role } from "@/core/common/permissions";
import { canManageRole } from "@/core/staff/rules/team-access";
import { useActor } from "@/presentation/shared/hooks/use-restaurant";
import { Field } from "@/presentation/theme/components/field";
import { Icon } from "@/presentation/theme/components/icon";
import { ListGroup, ListRow } from "@/presentation/theme/components/list-row";
import { Touchable } from "@/presentation/theme/components/touchable";
import { tw } from "@/presentation/theme/lib/tw";

interface RoleFieldProps {
  value: Role;
  onChange: (role: Role) => void;
}

/** Lists the roles that the user may assign, from the least access to the most. */
export function RoleField({ value, onChange }: RoleFieldProps): ReactElement {
  const { t } = useTranslation("team");
  const actor = useActor();
  const roles = ROLES.filter((role) => canManageRole(actor, role)).reverse();
  return (
    <Field label={t("fields.role")}>
      <View role="radiogroup" aria-label={t("fields.role")}>
        <ListGroup>
          {roles.map((role) => (
            <Touchable
              key={role}
              role="radio"
              aria-checked={role === value}
              onPress={() => onChange(role)}
              style={role === value && tw`bg-surface`}
            >
              <ListRow
                title={t(`roles.${role}.name`)}
                subtitle={t(`roles.${role}.description`)}
                trailing={
                  role === value ? (
                    <Icon name="checkmark-circle" size={24} />
                  ) : (
                    <Icon name="ellipse-outline" size={24} color="subtle" />
                  )
                }
              />
            </Touchable>
          ))}
        </ListGroup>
      </View>
    </Field>
  );
}
