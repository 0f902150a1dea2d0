import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ErrorNotice from '../../components/ErrorNotice';
import LanguageChips from '../../components/LanguageChips';
import Screen from '../../components/Screen';
import SectionHeader from '../../components/SectionHeader';
import SyncGate from '../../components/SyncGate';
import Text from '../../components/Text';
import { useTheme } from '../../context/ThemeContext';
import { selectActiveProfile } from '../../store/account';
import { selectIsOnline } from '../../store/device';
import { selectHasPendingEdits } from '../../store/outbox/slice';
import QuestionList from './QuestionList';
import { useShareVisitPdf } from './useShareVisitPdf';

export default function VisitScreen() {
  const { tw } = useTheme();
  const { t } = useTranslation('assistant');
  const profile = useSelector(selectActiveProfile);
  const isOnline = useSelector(selectIsOnline);
  // The server draws the PDF, so it must have every edit first.
  const isSaving = useSelector(state => selectHasPendingEdits(state));
  const [language, setLanguage] = useState(profile.language);
  const { sharePdf, isSharing, error } = useShareVisitPdf();

  const footer = (
    <>
      <ErrorNotice error={error} />
      {!isOnline && (
        <Text variant="caption" color="muted" style={tw`text-center`}>
          {t('visit.offline')}
        </Text>
      )}
      <Button
        icon={Share}
        label={t('visit.share')}
        isDisabled={!isOnline}
        isLoading={isSharing || (isOnline && isSaving)}
        onPress={() => sharePdf(profile.id, language)}
      />
    </>
  );

  return (
    <Screen showsProfile title={t('visit.title')} footer={footer}>
      <SyncGate>
        <QuestionList />
        <SectionHeader title={t('visit.pdfTitle')} />
        <Card style={tw`gap-3`}>
          <Text>{t('visit.pdfContents')}</Text>
          <LanguageChips value={language} onChange={setLanguage} />
          {language !== profile.language && (
            <Text variant="caption" color="muted">
              {t('visit.translationHint')}
            </Text>
          )}
        </Card>
      </SyncGate>
    </Screen>
  );
}
