import Image from 'lucide-react-native/icons/image';
import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useLocale } from '@/contexts/SettingsContext';
import { useScanPhotoUri } from '@/hooks/scan/useScanJobs';
import type { ScanJob } from '@/lib/scan';
import { Button, createStyles, IconButton, useIsWide } from '../ui';
import { PhotoViewer, type PhotoViewerProps } from './PhotoViewer';

export function JobPhoto({ job, ...viewerProps }: { job: ScanJob } & Omit<PhotoViewerProps, 'uri'>): ReactNode {
  const uri = useScanPhotoUri(job).data;
  return uri ? <PhotoViewer uri={uri} {...viewerProps} /> : null;
}

/** Keeps the job's photo in view: beside `children` when wide, else above them, where it can be hidden. */
export function PhotoSplit({ job, children }: { job: ScanJob; children: ReactNode }): ReactElement {
  const { translate } = useLocale();
  const styles = useStyles();
  const isWide = useIsWide();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  const [isHidden, setIsHidden] = useState(false);

  const renderPhoto = (): ReactElement => {
    if (isWide) {
      return (
        <View style={styles.sidePane}>
          <JobPhoto job={job} />
        </View>
      );
    }
    if (isHidden) {
      return (
        <Button variant="quiet" icon={Image} label={translate('scan.showPhoto')} onPress={() => setIsHidden(false)} />
      );
    }
    const hideButton = (
      <IconButton icon={ImageOff} label={translate('scan.hidePhoto')} onPress={() => setIsHidden(true)} />
    );
    return (
      <View style={[styles.topPane, isKeyboardVisible ? styles.collapsed : null]}>
        <JobPhoto job={job} isCompact extraControl={hideButton} />
      </View>
    );
  };
  return (
    <View style={[styles.fill, isWide ? styles.sideBySide : null]}>
      {renderPhoto()}
      <View style={styles.fill}>{children}</View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  fill: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  sidePane: { flex: 1, borderRightWidth: 1, borderColor: colors.divider },
  topPane: { height: '38%', borderBottomWidth: 1, borderColor: colors.divider },
  // Leaves room for a focused field above the keyboard.
  collapsed: { display: 'none' },
}));
