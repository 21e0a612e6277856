import { zodResolver } from "@hookform/resolvers/zod";
import { useNavigation } from "@react-navigation/native";
import { useMutation } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { useForm } from "react-hook-form";
import { View } from "react-native";

import type { RouteParams, RouteProps } from "@/app/navigation/area";
import { Button } from "@/components/ui/button";
import { Screen, ScreenScrollView } from "@/components/ui/screen";
import { Text } from "@/components/ui/text";
import { FormField } from "@/components/ui/text-field";
import { useToast } from "@/components/ui/toast";
import { useDiscardGuard } from "@/hooks/use-discard-guard";
import { useUser } from "@/hooks/use-user";
import { getErrorMessage } from "@/lib/api/error-message";
import type { Business } from "@/lib/directory/businesses";
import {
  buildProposal,
  createFormValues,
  createListingFormSchema,
  EDIT_ERROR_MESSAGES,
  MAX_ADDRESS_LENGTH,
  MAX_NAME_LENGTH,
  sendEdit,
  type ListingFormResult,
} from "@/lib/directory/edits";
import { useRuntime } from "@/lib/runtime/context";

import { BusinessLoader } from "./business-loader";
import { CategoryField, PositionField } from "./listing-fields";

interface ListingFormProps {
  /** Absent for a new listing. */
  business?: Business;
  params: RouteParams["BusinessEdit"];
}

function ListingForm({ business: liveBusiness, params }: ListingFormProps) {
  const navigation = useNavigation();
  const runtime = useRuntime();
  const { homeRegion } = runtime.services.config;
  const user = useUser();
  const showToast = useToast();
  // Changes are measured against the listing as the form first showed it.
  const [business] = useState(liveBusiness);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(createListingFormSchema(homeRegion)),
    defaultValues: createFormValues(business ?? params, homeRegion),
  });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (result: ListingFormResult) =>
      sendEdit(runtime, business?.id, buildProposal(result, business)),
    onSuccess: ({ status }) =>
      showToast({
        message: status === "approved" ? "Thanks! Your change is live." : "Thanks! Your suggestion was sent.",
        action: { label: "View", onPress: () => navigation.navigate("MyEdits") },
      }),
  });

  useDiscardGuard(formState.isDirty && !isSuccess);
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  // An invalid field can be below the screen's edge or under the keyboard.
  const hasFieldErrors = Object.keys(formState.errors).length > 0;
  const errorMessage = hasFieldErrors
    ? "Some details need your attention."
    : error && getErrorMessage(error, EDIT_ERROR_MESSAGES);
  const footer = (
    <>
      {errorMessage && (
        <Text role="alert" variant="detail" color="danger" className="text-center">
          {errorMessage}
        </Text>
      )}
      {user ? (
        <Button
          label="Send suggestion"
          isLoading={isPending}
          isDisabled={business && !formState.isDirty}
          onPress={handleSubmit((result) => mutate(result))}
        />
      ) : (
        <Button label="Sign in to send" onPress={() => navigation.navigate("SignIn")} />
      )}
    </>
  );

  return (
    <Screen title={business ? "Suggest an edit" : "Add a business"} footer={footer}>
      <ScreenScrollView>
        <View className="gap-4 px-4">
          <Text color="muted" className="px-1">
            It goes live when a moderator approves it, or when three people suggest the same.
          </Text>
          <FormField
            control={control}
            name="name"
            label="Name"
            autoCapitalize="words"
            maxLength={MAX_NAME_LENGTH}
          />
          <FormField
            control={control}
            name="number"
            label="Phone number"
            inputMode="tel"
            autoComplete="off"
          />
          <CategoryField control={control} />
          <FormField
            control={control}
            name="address"
            label="Address (optional)"
            autoCapitalize="words"
            maxLength={MAX_ADDRESS_LENGTH}
          />
          <PositionField control={control} />
        </View>
      </ScreenScrollView>
    </Screen>
  );
}

export function BusinessEditScreen({ route: { params } }: RouteProps<"BusinessEdit">) {
  if (!params.businessId) return <ListingForm params={params} />;
  return (
    <BusinessLoader businessId={params.businessId}>
      {(business) => <ListingForm business={business} params={params} />}
    </BusinessLoader>
  );
}
