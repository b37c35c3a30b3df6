import { Button } from '@/ui/button';
import { openLabel, type AddProductParams } from './links';

export const PhotographButton = ({ kind, ...params }: AddProductParams & { kind: 'main' | 'outline' }) => (
  <Button
    kind={kind}
    icon="camera-outline"
    label="Photograph the ingredients"
    onPress={() => openLabel(params)}
  />
);
