import { toast } from 'sonner-native';

export function offerUndo(message: string, undo: () => unknown) {
  const id = toast.success(message, {
    duration: 8000,
    action: {
      label: 'Undo',
      onClick() {
        toast.dismiss(id);
        undo();
      },
    },
  });
}
