interface FormScreenProps {
  title: string;
  children: ReactNode;
  guard: DiscardGuard;
  error: UserError | null;
  submitLabel: string;
  onSubmit(): void;
  /** Pinned above the submit button. */
  footer?: ReactNode;
  deleteAction?: ButtonAction;
}

export function FormScreen({ title, children, guard, error, submitLabel, onSubmit, footer, deleteAction }: FormScreenProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);

  // The fields that can be invalid come first in every form.
  useEffect(() => {
    if (error?.field) scrollRef.current?.scrollTo({ y: 0 });
  }, [error]);

  const deleteButton = deleteAction && (
    <IconButton icon="trash-outline" accessibilityLabel={deleteAction.label} onPress={deleteAction.onPress} />
  );
  return (
    <Screen
      scrollRef={scrollRef}
      header={<StackHeader title={title} backVariant="close" trailing={deleteButton} onBack={guard.requestClose} />}
      footer={
        <>
          <FieldError message={getFieldError(error)} isCentered />
          {footer}
          <Button label={submitLabel} onPress={onSubmit} />
        </>
      }
    >
      {children}
      {guard.isConfirmingDiscard && (
        <ConfirmSheet
          title="Discard your changes?"
          message="What you entered hasn't been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          isDestructive
          onConfirm={guard.closeForm}
          onClose={guard.cancelDiscard}
        />
      )}
    </Screen>
  );
}
