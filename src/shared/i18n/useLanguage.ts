import type {Language} from '@domain/model/member';
import {useTranslation} from 'react-i18next';

export function useLanguage(): Language {
  return useTranslation().i18n.language === 'ko' ? 'ko' : 'en';
}
