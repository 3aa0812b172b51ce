import { useServices } from '../../state/core/services';

export function useFeedImageUrl(imageKey: string | undefined): string | undefined {
  const { mediaSource } = useServices();
  return imageKey === undefined ? undefined : mediaSource.getMediaUrl(imageKey);
}
