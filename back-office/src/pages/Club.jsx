import { client } from '../api/client.js';
import { useData } from '../api/data.js';
import { Field, Form } from '../components/Form.jsx';
import { Loaded, Page } from '../components/Page.jsx';

export const Club = () => (
  <Page title="Club">
    <Loaded query={useData('/club')}>
      {({ name, contact, rules }) => (
        <section className="card narrow">
          <Form
            editsOnly
            submitLabel="Save"
            done="Saved."
            perform={(club) => client.put('/admin/club', club)}
          >
            <Field
              label="Name"
              name="name"
              defaultValue={name}
              hint="The heading of the app’s first screen."
              required
            />
            <Field
              label="Contact"
              name="contact"
              defaultValue={contact}
              hint="Public. Shown to people who await verification or have forgotten their password."
              required
            />
            <Field
              as="textarea"
              rows={8}
              label="Rules"
              name="rules"
              defaultValue={rules}
              hint="Members accept these when they join. One rule on each line."
              required
            />
          </Form>
        </section>
      )}
    </Loaded>
  </Page>
);
