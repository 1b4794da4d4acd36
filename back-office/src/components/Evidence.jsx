/** What speaks for a member's claim to their cars. */
export const Evidence = ({ member: { proof, invited_for } }) => (
  <>
    {invited_for && <p>Came with an invitation for No. {invited_for.join(', ')}.</p>}
    {proof && (
      <div>
        <span className="quiet">Proof offered</span>
        <blockquote className="text">{proof}</blockquote>
      </div>
    )}
  </>
);
