import type { ReactElement, ReactNode } from 'react';
import { useLocale } from '@/contexts/SettingsContext';
import { bindNumberValue, type ValueBinding } from '@/hooks/tools/useCalculator';
import { applyMemberProfile, findMemberProfile, findProfileSide, type Member } from '@/lib/tools';
import { ProfileField } from '../library/ProfileField';
import { LengthField, Row, Segmented } from '../ui';

type MemberFieldProps = ValueBinding<Member> & {
  profileLabel?: string;
  /** Further fields in the row of the size. */
  children?: ReactNode;
};

/** A size that is typed, or filled in from a side of a picked profile. */
export function MemberField({
  value: member,
  onChange,
  profileLabel,
  children,
  ...field
}: MemberFieldProps): ReactElement {
  const { translate, formatter } = useLocale();
  const profile = findMemberProfile(member);
  const sidesMm = { h: profile?.section.heightMm ?? 0, b: profile?.section.widthMm ?? 0 };
  const changeSize = (sizeMm: number): void => onChange({ ...member, sizeMm });
  return (
    <>
      <ProfileField
        label={profileLabel}
        value={profile}
        onChange={(picked) => onChange(applyMemberProfile(member, picked))}
      />
      <Row>
        <LengthField kind="size" {...field} {...bindNumberValue(member.sizeMm, changeSize)} />
        {profile && sidesMm.h !== sidesMm.b ? (
          <Segmented
            label={translate('tools.profileSide')}
            options={(['h', 'b'] as const).map((side) => ({
              value: side,
              label: `${side} ${formatter.formatValue(sidesMm[side], 'mm')}`,
            }))}
            value={findProfileSide(profile, member.sizeMm) ?? 'h'}
            onChange={(side) => changeSize(sidesMm[side])}
          />
        ) : null}
        {children}
      </Row>
    </>
  );
}
