import {toVehicleOption} from '@/entities/vehicle/model/toVehicleOption';
import {useVehicles} from '@/entities/vehicle/model/useVehicles';
import {
  FormSegmentedField,
  FormSelectField,
  FormTextField,
} from '@/shared/form/FormFields';
import {ROLES} from '@domain/model/member';
import {useFormContext, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {MemberFields} from '../model/useMemberForm';

/** The fields that an invite and a member share. It needs a `FormProvider`. */
export function MemberFormFields(): React.JSX.Element {
  const {t} = useTranslation();
  const {control} = useFormContext<MemberFields>();
  const role = useWatch({control, name: 'role'});
  const vehicleOptions = (useVehicles().data ?? []).map(vehicle =>
    toVehicleOption(t, vehicle),
  );

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('members.name')}
        autoComplete="off"
      />
      <FormSegmentedField
        control={control}
        name="role"
        label={t('members.role')}
        hint={t(`members.roleHints.${role}`)}
        options={ROLES.map(value => ({
          value,
          label: t(`common.roles.${value}`),
        }))}
      />
      <FormSelectField
        control={control}
        name="defaultVehicleId"
        label={t('members.defaultVehicle')}
        options={[
          {value: null, label: t('members.noVehicle')},
          ...vehicleOptions,
        ]}
      />
      <FormTextField
        control={control}
        name="department"
        label={t('members.department')}
        hint={t('members.departmentHint')}
      />
    </>
  );
}
