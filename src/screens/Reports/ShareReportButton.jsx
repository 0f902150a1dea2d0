import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { api } from '../../api/generated/endpoints';
import IconButton from '../../components/IconButton';
import SegmentedControl from '../../components/SegmentedControl';
import ShareSheet from '../../components/ShareSheet';

const CONTENTS = ['summary', 'questions'];

export default function ShareReportButton({ reportId }) {
  const { t } = useTranslation('trends');
  const [isOpen, setIsOpen] = useState(false);
  const [content, setContent] = useState(CONTENTS[0]);
  const title = t('share.reportTitle');

  return (
    <>
      <IconButton
        icon={Share}
        color="primary"
        label={title}
        onPress={() => setIsOpen(true)}
      />
      <ShareSheet
        isVisible={isOpen}
        title={title}
        endpoint={api.endpoints.getReportShareText}
        args={{ reportId, content }}
        onClose={() => setIsOpen(false)}
      >
        <SegmentedControl
          label={t('share.content')}
          options={CONTENTS.map(value => ({
            value,
            label: t(`share.${value}`),
          }))}
          value={content}
          onChange={setContent}
        />
      </ShareSheet>
    </>
  );
}
