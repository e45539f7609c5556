import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { SuggestionField } from '../../components/forms/SuggestionField';
import { TextField } from '../../components/forms/TextField';
import { SectionHeading } from '../../components/SectionHeading';
import { radii, spacing } from '../../styles/tokens';
import { DealCoupon } from './DealCoupon';
import { ILLUSTRATED_CATEGORIES, VendorArtwork } from './VendorArtwork';

/** The name, and the category with the artwork that it selects. */
export function BusinessFields({ form }) {
  const category = useWatch({ control: form.control, name: 'category' });
  return (
    <>
      <View style={styles.nameRow}>
        <View style={styles.artwork}>
          <VendorArtwork category={category.trim()} />
        </View>
        <TextField
          form={form}
          name="name"
          label="Name"
          placeholder="Business name"
          autoCapitalize="words"
          nextField="category"
          style={styles.name}
        />
      </View>
      <SuggestionField
        form={form}
        name="category"
        label="Category"
        placeholder="Pick one below or type your own"
        suggestions={ILLUSTRATED_CATEGORIES}
        nextField="dealText"
      />
    </>
  );
}

/** The deal and its code. The preview is above them, where the keyboard does not cover it. */
export function DealFields({ form }) {
  const [dealText, promoCode] = useWatch({ control: form.control, name: ['dealText', 'promoCode'] });
  return (
    <>
      <SectionHeading title="Exclusive deal" />
      <DealCoupon
        dealText={dealText.trim()}
        promoCode={promoCode.trim()}
        placeholder="The deal shows here as you type"
      />
      <TextField
        isOptional
        form={form}
        name="dealText"
        label="Deal"
        icon="tag-outline"
        placeholder="15% off your first order"
        nextField="promoCode"
      />
      <TextField
        isOptional
        form={form}
        name="promoCode"
        label="Promo code"
        icon="ticket-confirmation-outline"
        placeholder="A code that residents can copy"
        autoCapitalize="characters"
        autoCorrect={false}
        nextField="contactUrl"
      />
    </>
  );
}

export function ContactFields({ form }) {
  return (
    <>
      <SectionHeading title="How to find them" />
      <TextField
        isOptional
        form={form}
        name="contactUrl"
        label="Contact"
        icon="link-variant"
        placeholder="Phone, email or website"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        nextField="description"
      />
      <TextField
        isOptional
        multiline
        form={form}
        name="description"
        label="About"
        placeholder="What they do, where they are and when they are open"
      />
    </>
  );
}

const styles = StyleSheet.create({
  nameRow: { flexDirection: 'row', gap: spacing.md },
  artwork: { width: 77, height: 77, borderRadius: radii.control, overflow: 'hidden' },
  name: { flex: 1 },
});
