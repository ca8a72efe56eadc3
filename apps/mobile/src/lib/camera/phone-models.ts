import type { ModelName } from '@crowd/counter';
import landscapeFile from '@crowd/counter/models/people-landscape.tflite';
import portraitFile from '@crowd/counter/models/people-portrait.tflite';
import { Asset } from 'expo-asset';
import { loadTensorflowModel, type TensorflowModel } from 'react-native-fast-tflite';

export type PhoneModels = Record<ModelName, TensorflowModel>;

async function load(bundled: number): Promise<TensorflowModel> {
  // An Android release build cannot load a bundled model directly (react-native-fast-tflite#191).
  const { localUri } = await Asset.fromModule(bundled).downloadAsync();
  if (!localUri) throw new Error('The model is missing from the app.');
  // No delegates, so the CPU: the GPU ones crash on some phones.
  return loadTensorflowModel({ url: localUri }, []);
}

/** Each camera loads its own, since one model cannot run on two threads at once. */
export async function loadPhoneModels(): Promise<PhoneModels> {
  const [portrait, landscape] = await Promise.all([load(portraitFile), load(landscapeFile)]);
  return { portrait, landscape };
}
