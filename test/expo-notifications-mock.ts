// Jest cannot automock expo-notifications: its entry point needs native modules that jest-expo
// lacks. The enums are the library's own, from files without native imports.
export { PermissionStatus } from 'expo';
export { AndroidImportance } from 'expo-notifications/build/NotificationChannelManager.types';
export { SchedulableTriggerInputTypes } from 'expo-notifications/build/Notifications.types';

export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

export const addNotificationResponseReceivedListener = jest.fn();
export const cancelScheduledNotificationAsync = jest.fn();
export const clearLastNotificationResponse = jest.fn();
export const dismissNotificationAsync = jest.fn();
export const getAllScheduledNotificationsAsync = jest.fn();
export const getLastNotificationResponse = jest.fn();
export const getNotificationChannelsAsync = jest.fn();
export const getPermissionsAsync = jest.fn();
export const getPresentedNotificationsAsync = jest.fn();
export const requestPermissionsAsync = jest.fn();
export const scheduleNotificationAsync = jest.fn();
export const setNotificationCategoryAsync = jest.fn();
export const setNotificationChannelAsync = jest.fn();
export const setNotificationHandler = jest.fn();
