// The browser preview: the real app with browser adapters and a test login.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppRoot } from '@/AppRoot';
import { CARD_SHADOW } from '@/design/tokens';

import { browserAdapters } from './adapters/adapters';
import { PreviewToolbar } from './PreviewToolbar';

// Playwright stores the address of the server that it started.
const apiUrl = localStorage.getItem('preview.apiUrl') ?? `http://${location.hostname}:8080`;

function Preview(): ReactNode {
  return (
    <View role="main" style={styles.phoneFrame}>
      <AppRoot apiUrl={apiUrl} adapters={browserAdapters} />
      <PreviewToolbar apiUrl={apiUrl} />
    </View>
  );
}

const styles = StyleSheet.create({
  phoneFrame: {
    flex: 1,
    maxWidth: 430,
    marginHorizontal: 'auto',
    overflow: 'hidden',
    boxShadow: CARD_SHADOW,
  },
});

registerRootComponent(Preview);
