// The browser preview: the real app with browser adapters and a test login.
import '@expo/metro-runtime';
import { registerRootComponent } from 'expo';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppRoot } from '@/AppRoot';

import { browserAdapters } from './adapters/adapters';
import { PreviewToolbar } from './PreviewToolbar';

// Playwright stores the address of the server that it started.
const apiUrl = localStorage.getItem('preview.apiUrl') ?? `http://${location.hostname}:8080`;

function Preview(): ReactNode {
  return (
    <View role="main" style={StyleSheet.absoluteFill}>
      <AppRoot apiUrl={apiUrl} adapters={browserAdapters} />
      <PreviewToolbar apiUrl={apiUrl} />
    </View>
  );
}

registerRootComponent(Preview);
