import 'expo-router/entry';
import { uploadInBackground } from '@/features/shell/app-client';
import { defineUploadTask } from '@/platform/background-uploads';

defineUploadTask(uploadInBackground);
